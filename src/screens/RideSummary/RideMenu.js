import { useNavigation } from '@react-navigation/native';
import Crop from 'lucide-react-native/icons/scissors';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { DeleteRideDialog } from '../../components/DeleteRideDialog';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RenameDialog } from '../../components/RenameDialog';
import { Sheet } from '../../components/Sheet';
import { SheetModal } from '../../components/SheetModal';
import { updateRide } from '../../data/rides';

/** Rename, crop, export and delete, with the dialogs that they open. */
export function RideMenu({ ride, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [dialog, setDialog] = useState(null);

  async function saveName(name) {
    await dispatch(updateRide(ride.id, { name }));
    onClose();
  }

  function openScreen(name) {
    onClose();
    navigation.navigate(name, { rideId: ride.id });
  }

  return (
    <SheetModal label={ride.name} onClose={onClose}>
      {dialog === null && (
        <Sheet title={ride.name} onClose={onClose}>
          <ListGroup>
            <ListRow icon={Pencil} title={t('common.rename')} onPress={() => setDialog('rename')} />
            <ListRow icon={Crop} title={t('summary.crop')} onPress={() => openScreen('Crop')} />
            <ListRow
              icon={Download}
              title={t('summary.export')}
              onPress={() => openScreen('Export')}
            />
            <ListRow
              isDestructive
              icon={Trash}
              title={t('common.delete')}
              onPress={() => setDialog('delete')}
            />
          </ListGroup>
        </Sheet>
      )}
      {dialog === 'rename' && (
        <RenameDialog
          title={t('summary.renameTitle')}
          initialName={ride.name}
          onSave={saveName}
          onCancel={onClose}
        />
      )}
      {dialog === 'delete' && (
        <DeleteRideDialog ride={ride} onDeleted={() => navigation.popToTop()} onCancel={onClose} />
      )}
    </SheetModal>
  );
}
