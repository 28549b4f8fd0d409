import { COLORS, TONES } from '../constants/theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** One option of a `RowGroup` with the role 'radiogroup'. It takes the props of `ListRow`. */
export function RadioRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={24}
          color={isSelected ? TONES.blue.color : COLORS.outline}
        />
      }
      {...rowProps}
    />
  );
}
