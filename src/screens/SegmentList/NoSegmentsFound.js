import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

/** Shown when corners exist but the search or the filter leaves none. */
export function NoSegmentsFound({ hasQuery, isFiltered, onShowAll }) {
  const { t } = useTranslation();
  if (hasQuery) {
    return (
      <EmptyState
        icon={Search}
        title={t('segments.list.noMatchTitle')}
        message={t('segments.list.noMatchMessage')}
      >
        {isFiltered && <Button label={t('segments.list.searchAll')} onPress={onShowAll} />}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Repeat}
      title={t('segments.list.noRepeatsTitle')}
      message={t('segments.list.noRepeatsMessage')}
    >
      <Button label={t('segments.list.showAll')} onPress={onShowAll} />
    </EmptyState>
  );
}
