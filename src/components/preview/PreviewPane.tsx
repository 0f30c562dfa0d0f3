import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RenderTarget } from '../../../engine/protocol/rendering';
import { getComponentsResource, type Component } from '../../api/componentsApi';
import { usePreview } from '../../hooks/usePreview';
import { useResource } from '../../hooks/useResource';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../theme/Theme';
import type { Preview } from '../../usecases/components/RenderPreviewUseCase';
import { ResourceView, Text } from '../ui';
import { ConsolePanel } from './ConsolePanel';
import { PreviewFrame, type ConsoleEntry } from './PreviewFrame';
import type { Problem } from './ProblemRow';

const MAX_CONSOLE_ENTRY_COUNT = 100;

interface PreviewPaneProps {
  databaseId: string;
  target: RenderTarget;
  /** A component with unsaved edits, which replaces its saved version. */
  editedComponent?: Component;
  onProblemPress: (problem: Problem) => void;
}

/** Renders a component or a page with live data, above its errors, warnings and console output. */
export function PreviewPane({
  databaseId,
  target,
  editedComponent,
  onProblemPress,
}: PreviewPaneProps) {
  const preview = usePreview(databaseId, target, editedComponent);
  return (
    <ResourceView resource={preview}>
      {data => (
        <RenderedPreview
          key={data.html}
          databaseId={databaseId}
          preview={data}
          onProblemPress={onProblemPress}
          onReload={preview.refresh}
        />
      )}
    </ResourceView>
  );
}

interface RenderedPreviewProps {
  databaseId: string;
  preview: Preview;
  onProblemPress: (problem: Problem) => void;
  onReload: () => void;
}

function RenderedPreview({
  databaseId,
  preview,
  onProblemPress,
  onReload,
}: RenderedPreviewProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const components = useResource(getComponentsResource(databaseId)).data;
  const [scriptOutput, setScriptOutput] = useState<Problem[]>([]);

  function addConsoleEntry({
    level,
    text,
    source,
    componentName,
    line,
  }: ConsoleEntry) {
    const component = components?.find(({ name }) => name === componentName);
    const entry: Problem = {
      level,
      message: text,
      source,
      componentId: component?.id ?? null,
      componentName,
      line,
    };
    setScriptOutput(entries =>
      [...entries, entry].slice(-MAX_CONSOLE_ENTRY_COUNT),
    );
  }

  const problems: Problem[] = [
    ...preview.errors.map(error => ({ ...error, level: 'error' as const })),
    ...preview.warnings.map(warning => ({
      ...warning,
      level: 'warn' as const,
    })),
    ...scriptOutput,
  ];

  return (
    <View style={styles.pane}>
      {preview.html === '' ? (
        <View style={styles.placeholder}>
          <Text align="center" color="textMuted">
            {t('editor.preview.notRendered')}
          </Text>
        </View>
      ) : (
        <PreviewFrame
          accessibilityLabel={t('editor.preview.title')}
          html={preview.html}
          onConsoleEntry={addConsoleEntry}
          onFormSubmit={() => showToast(t('editor.preview.formNotSent'))}
          onLinkPress={href =>
            showToast(t('editor.preview.linkTarget', { href }))
          }
        />
      )}
      <ConsolePanel
        problems={problems}
        isCached={preview.isCached}
        onProblemPress={onProblemPress}
        onReload={onReload}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  placeholder: { flex: 1, justifyContent: 'center', padding: spacing.xl },
});
