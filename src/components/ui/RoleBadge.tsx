import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { toneColors } from '../../theme/Theme';
import { Badge } from './Badge';

const CROWN_PATH = 'M1 3l2.6 2.2L6 1.5l2.4 3.7L11 3l-1 7H2z';
const PENCIL_PATH =
  'M1.5 10.5V8.3l5-5 2.2 2.2-5 5zM7.2 2.6l1.3-1.3 2.2 2.2-1.3 1.3z';
const EYE_PATH =
  'M.5 6C1.6 3.6 3.6 2.3 6 2.3s4.4 1.3 5.5 3.7C10.4 8.4 8.4 9.7 6 9.7S1.6 8.4.5 6zM6 4.2a1.8 1.8 0 1 0 0 3.6 1.8 1.8 0 0 0 0-3.6z';

const ROLE_STYLES = {
  owner: { tone: 'primary', path: CROWN_PATH },
  editor: { tone: 'success', path: PENCIL_PATH },
  viewer: { tone: 'neutral', path: EYE_PATH },
} as const;

export function RoleBadge({ role }: { role: keyof typeof ROLE_STYLES }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { tone, path } = ROLE_STYLES[role];
  return (
    <Badge
      label={t(`common.roles.${role}`)}
      tone={tone}
      leading={
        <Svg width={12} height={12} viewBox="0 0 12 12">
          <Path
            d={path}
            fillRule="evenodd"
            fill={colors[toneColors[tone].foreground]}
          />
        </Svg>
      }
    />
  );
}
