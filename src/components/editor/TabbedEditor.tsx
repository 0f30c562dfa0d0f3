import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useKeyboardVisibility } from '../../hooks/useKeyboardVisibility';
import { spacing } from '../../theme/Theme';
import { SegmentedTabs } from '../ui';
import { CodeEditor, type CodeEditorProps } from './CodeEditor';
import type { EditorTabs } from './useEditorTabs';

export interface SourceTab<Source extends string> extends Pick<
  CodeEditorProps,
  'language' | 'placeholder' | 'accessory' | 'onFocusChange'
> {
  name: Source;
  label: string;
}

export interface PaneTab<Pane extends string> {
  name: Pane;
  label: string;
  content: ReactNode;
}

interface TabbedEditorProps<Source extends string, Pane extends string> {
  tabs: EditorTabs<Source, Pane>;
  sources: SourceTab<Source>[];
  panes: PaneTab<Pane>[];
  values: Record<NoInfer<Source>, string>;
  onChange: (source: Source, value: string) => void;
  readOnly: boolean;
  /** Shown between the tabs and their content. */
  header?: ReactNode;
  /** An ActionBar, which gives way to the keyboard. */
  footer?: ReactNode;
}

export function TabbedEditor<Source extends string, Pane extends string>({
  tabs,
  sources,
  panes,
  values,
  onChange,
  readOnly,
  header,
  footer,
}: TabbedEditorProps<Source, Pane>) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardVisibility();
  const { activeTab, visitedTabs } = tabs;

  function renderEditor({ name, label, ...editorProps }: SourceTab<Source>) {
    const isActive = name === activeTab;
    return (
      <View
        key={name}
        aria-hidden={!isActive}
        collapsable={false}
        style={[StyleSheet.absoluteFill, !isActive && styles.hidden]}
      >
        <CodeEditor
          {...editorProps}
          ref={editor => tabs.registerEditor(name, editor)}
          accessibilityLabel={label}
          errorLine={isActive ? tabs.errorLine : null}
          onChange={value => {
            tabs.clearErrorLine();
            onChange(name, value);
          }}
          readOnly={readOnly}
          value={values[name]}
        />
      </View>
    );
  }

  return (
    <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>
      <View
        style={[
          styles.tabBar,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <SegmentedTabs<Source | Pane>
          options={[...sources, ...panes].map(({ name, label }) => ({
            value: name,
            label,
          }))}
          value={activeTab}
          onChange={tabs.selectTab}
        />
      </View>
      {header}
      <View style={styles.fill}>
        {sources
          .filter(({ name }) => visitedTabs.includes(name))
          .map(renderEditor)}
        {panes.find(({ name }) => name === activeTab)?.content}
      </View>
      {!isKeyboardVisible && footer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tabBar: { padding: spacing.sm, borderBottomWidth: 1 },
  // `display: none` would destroy the native web view, and with it the cursor and the undo history.
  hidden: { opacity: 0, pointerEvents: 'none', zIndex: -1 },
});
