import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';

/** Steps `index` through `count` events in ride order. */
export function Pager({ index, count, nextLabel, onChange }) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('review.previous')}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Button
        label={nextLabel}
        disabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </ButtonRow>
  );
}
