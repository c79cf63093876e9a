import { FlashList } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { IconButton } from '../components/IconButton';
import { RenameDialog } from '../components/RenameDialog';
import { Screen } from '../components/Screen';
import { getPassKey } from '../components/Segment/passDisplay';
import { SegmentLoader } from '../components/Segment/SegmentLoader';
import { renameSegment } from '../data/segments';
import { useFormatter } from '../data/settings';
import { describeSegment } from '../i18n/describeSegment';
import { findBestPasses } from '../segments/passes';
import { spacing } from '../theme/dimensions';
import { PassOptionsSheet } from './SegmentDetail/PassOptionsSheet';
import { PassRow } from './SegmentDetail/PassRow';
import { SegmentOverview } from './SegmentDetail/SegmentOverview';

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
  const [nameDialog, setNameDialog] = useState(null);
  const [optionsPassKey, setOptionsPassKey] = useState(null);
  const bests = useMemo(() => findBestPasses(segment.passes), [segment.passes]);
  const newestFirstPasses = useMemo(() => [...segment.passes].reverse(), [segment.passes]);
  const { title, subtitle, defaultName } = describeSegment(segment, formatter);
  const optionsPass = segment.passes.find(pass => getPassKey(pass) === optionsPassKey);
  const canCompare = segment.passCount > 1;

  const openPass = ({ rideId, cornerId }) => navigation.push('CornerDetail', { rideId, cornerId });

  function openComparison(passKey) {
    setOptionsPassKey(null);
    navigation.navigate('PassComparison', { segmentId: segment.id, passKey });
  }

  async function handleRename(name) {
    await dispatch(renameSegment(segment.id, name));
    setNameDialog(null);
  }

  return (
    <Screen
      isScrollable={false}
      title={title}
      subtitle={subtitle}
      actions={
        <>
          {segment.name !== null && (
            <IconButton
              icon={Undo2}
              label={t('segments.detail.resetName')}
              onPress={() => setNameDialog('reset')}
            />
          )}
          <IconButton
            icon={Pencil}
            label={t('segments.detail.rename')}
            onPress={() => setNameDialog('rename')}
          />
        </>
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
      {nameDialog === 'rename' && (
        <RenameDialog
          title={t('segments.detail.rename')}
          initialName={title}
          onSave={handleRename}
          onCancel={() => setNameDialog(null)}
        />
      )}
      {nameDialog === 'reset' && (
        <ConfirmDialog
          title={t('segments.detail.resetNameTitle')}
          message={t('segments.detail.resetNameMessage', { name: defaultName })}
          confirmLabel={t('segments.detail.resetNameConfirm')}
          errorMessage={t('common.saveFailed')}
          onConfirm={() => handleRename(null)}
          onCancel={() => setNameDialog(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
});
