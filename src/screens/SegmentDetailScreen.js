import { FlashList } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { RenameDialog } from '../components/RenameDialog';
import { Screen } from '../components/Screen';
import { renameSegment } from '../data/segments';
import { useFormatter } from '../data/settings';
import { findBestPasses } from '../segments/passes';
import { spacing } from '../theme/dimensions';
import { getPassKey } from './SegmentDetail/passDisplay';
import { PassOptionsSheet } from './SegmentDetail/PassOptionsSheet';
import { PassRow } from './SegmentDetail/PassRow';
import { SegmentLoader } from './SegmentDetail/SegmentLoader';
import { SegmentOverview } from './SegmentDetail/SegmentOverview';
import { describeSegment } from './SegmentList/describeSegment';

export function SegmentDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <SegmentLoader segmentId={route.params.segmentId} title={t('segments.detail.title')}>
      {segment => <SegmentDetail segment={segment} navigation={navigation} />}
    </SegmentLoader>
  );
}

function SegmentDetail({ segment, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const formatter = useFormatter();
  const [isRenaming, setIsRenaming] = useState(false);
  const [optionsPassKey, setOptionsPassKey] = useState(null);
  const bests = useMemo(() => findBestPasses(segment.passes), [segment.passes]);
  const newestFirstPasses = useMemo(() => [...segment.passes].reverse(), [segment.passes]);
  const { title, subtitle } = describeSegment(segment, formatter);
  const optionsPass = segment.passes.find(pass => getPassKey(pass) === optionsPassKey);
  const canCompare = segment.passCount > 1;

  const openPass = ({ rideId, cornerId }) => navigation.push('CornerDetail', { rideId, cornerId });

  function openComparison(passKey) {
    setOptionsPassKey(null);
    navigation.navigate('PassComparison', { segmentId: segment.id, passKey });
  }

  async function handleRename(name) {
    await dispatch(renameSegment(segment.id, name));
    setIsRenaming(false);
  }

  return (
    <Screen
      isScrollable={false}
      title={title}
      subtitle={subtitle}
      actions={
        <IconButton
          icon={Pencil}
          label={t('segments.detail.rename')}
          onPress={() => setIsRenaming(true)}
        />
      }
      footer={
        canCompare && (
          <Button label={t('segments.detail.compare')} onPress={() => openComparison()} />
        )
      }
    >
      <FlashList
        data={newestFirstPasses}
        keyExtractor={getPassKey}
        renderItem={({ item }) => (
          <PassRow
            pass={item}
            bests={bests}
            onOpen={openPass}
            onOpenOptions={pass => setOptionsPassKey(getPassKey(pass))}
          />
        )}
        ListHeaderComponent={
          <SegmentOverview segment={segment} bests={bests} onOpenPass={openPass} />
        }
        contentContainerStyle={styles.content}
      />
      {optionsPass && (
        <PassOptionsSheet
          pass={optionsPass}
          onCompare={canCompare ? () => openComparison(optionsPassKey) : null}
          onClose={() => setOptionsPassKey(null)}
        />
      )}
      {isRenaming && (
        <RenameDialog
          title={t('segments.detail.rename')}
          initialName={title}
          onSave={handleRename}
          onCancel={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
});
