import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../data/ServicesContext';
import { TipIllustration } from './TipIllustration';

const TIP_KEYS = {
  ios: ['mount', 'straight', 'vibration'],
  android: ['mount', 'straight', 'vibration', 'battery'],
};

export function MountTips() {
  const { t } = useTranslation();
  const { config } = useServices();

  return (
    <ListGroup>
      {TIP_KEYS[config.platform].map(tipKey => (
        <ListRow
          key={tipKey}
          leading={<TipIllustration tipKey={tipKey} />}
          title={t(`recording.mountCheck.tips.${tipKey}.title`)}
          subtitle={t(`recording.mountCheck.tips.${tipKey}.message`)}
        />
      ))}
    </ListGroup>
  );
}
