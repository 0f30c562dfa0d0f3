import Svg, { G, Rect } from 'react-native-svg';
import { lightTheme } from '../../theme/Theme';

const ROW_OFFSETS = [52, 61.5, 71];

/** The Rowpress mark: a platen above three table rows. Its colours are the same in both themes. */
export function Logo({ size }: { size: number }) {
  const { primary, onPrimary } = lightTheme.colors;
  return (
    <Svg width={size} height={size} viewBox="18 18 72 72">
      <Rect x={18} y={18} width={72} height={72} rx={16} fill={primary} />
      <G fill={onPrimary}>
        <Rect x={49} y={29} width={10} height={9} rx={1.5} />
        <Rect x={32} y={36} width={44} height={11} rx={3} />
        {ROW_OFFSETS.map(y => (
          <G key={y}>
            <Rect x={36} y={y} width={10} height={6} rx={1.5} />
            <Rect x={49} y={y} width={23} height={6} rx={1.5} />
          </G>
        ))}
      </G>
    </Svg>
  );
}
