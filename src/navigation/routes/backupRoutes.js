import { BackupScreen } from '../../screens/BackupScreen';
import { CropScreen } from '../../screens/CropScreen';
import { ExportScreen } from '../../screens/ExportScreen';

export const backupRoutes = [
  { name: 'Backup', component: BackupScreen },
  { name: 'Export', component: ExportScreen, isDark: true },
  // On iOS, dragging a slider's thumb from the left edge would otherwise go back.
  { name: 'Crop', component: CropScreen, isDark: true, options: { gestureEnabled: false } },
];
