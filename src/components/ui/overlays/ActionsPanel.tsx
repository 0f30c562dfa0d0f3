import type {
  ActionSheetOptions,
  SheetAction,
} from '../../../store/overlayStore';
import { ListRow } from '../ListRow';
import { SheetPanel } from './SheetPanel';

interface ActionsPanelProps {
  options: ActionSheetOptions;
  onSelect: (action: SheetAction) => void;
  onCancel: () => void;
}

export function ActionsPanel({
  options,
  onSelect,
  onCancel,
}: ActionsPanelProps) {
  return (
    <SheetPanel title={options.title} layout="rows" onClose={onCancel}>
      {options.actions
        .filter(action => action !== false)
        .map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            disabled={action.disabled}
            hasChevron={false}
            onPress={() => onSelect(action)}
          />
        ))}
    </SheetPanel>
  );
}
