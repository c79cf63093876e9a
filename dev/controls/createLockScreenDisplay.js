import { createFormatter } from '../../src/i18n/createFormatter';
import { createElement } from './fields';

const formatter = createFormatter('metric');

/** Draws what the lock-screen module was given. Like the phone, it counts the time by itself. */
export function createLockScreenDisplay({ clock, lockScreen }) {
  const wallTime = createElement('div', { className: 'wall-time' });
  const title = createElement('div', { className: 'activity-title' });
  const elapsed = createElement('span', { role: 'timer' });
  const distance = createElement('span', {});
  const figures = createElement('div', { className: 'activity-figures' }, elapsed, distance);
  const activity = createElement('div', { className: 'activity' }, title, figures);

  return {
    element: createElement(
      'section',
      { className: 'lock-screen', ariaLabel: 'Lock screen' },
      wallTime,
      activity,
    ),
    update() {
      const content = lockScreen.getContent();
      wallTime.textContent = formatter.formatDate(clock.now(), 'time');
      title.textContent = content?.title ?? 'The lock screen shows a ride while it records';
      elapsed.textContent = content
        ? formatter.formatClock((clock.now() - content.startedAt) / 1000)
        : '';
      distance.textContent = content?.distanceText ?? '';
    },
  };
}
