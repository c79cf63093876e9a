import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { PendingRideScreen } from '../PendingRideScreen';
import { Screen } from '../Screen';
import { Pager } from './Pager';
import { UnavailableEventScreen } from './UnavailableEventScreen';
import { useEventPage } from './useEventPage';

/**
 * The loading, header and paging of the event that the route names.
 * @param {object} props.eventType `listName` and `getSpan` for `useEventPage`, `paramName` (the
 *   route parameter with the event's id) and `textKey` (the group in review.json).
 * @param {(event: object) => string} props.getSubtitle
 * @param {(page: object) => object} props.children Renders the body.
 */
export function EventDetailFrame({ eventType, getSubtitle, actions, children }) {
  const { listName, paramName, textKey, getSpan } = eventType;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rideId, [paramName]: eventId } = useRoute().params;
  const { page, isMissing, queries } = useEventPage({ rideId, listName, eventId, getSpan });
  const name = t(`review.${textKey}.name`);

  if (isMissing) {
    return <UnavailableEventScreen title={name} />;
  }
  if (!page) {
    return <PendingRideScreen title={name} queries={queries} />;
  }

  const total = page.events[listName].length;
  return (
    <Screen
      title={t(`review.${textKey}.title`, { number: page.event.id + 1, total })}
      subtitle={getSubtitle(page.event)}
      actions={actions}
      footer={
        total > 1 && (
          <Pager
            index={eventId}
            count={total}
            nextLabel={t(`review.${textKey}.next`)}
            onChange={nextId => navigation.setParams({ [paramName]: nextId })}
          />
        )
      }
    >
      {children(page)}
    </Screen>
  );
}
