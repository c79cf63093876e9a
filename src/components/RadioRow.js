import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTheme } from '../theme/ThemeProvider';
import { ListRow } from './ListRow';

/** A ListRow that is one option of a radio group. `trailing` stands before its mark. */
export function RadioRow({ isSelected, trailing, ...rowProps }) {
  const { colors } = useTheme();
  const Mark = isSelected ? CircleCheck : Circle;
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <>
          {trailing}
          <Mark size={24} color={isSelected ? colors.accentText : colors.controlOutline} />
        </>
      }
      {...rowProps}
    />
  );
}
