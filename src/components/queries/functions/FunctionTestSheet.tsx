import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import type { FunctionDefinition } from '../../../../engine/protocol/schema';
import { useMutation } from '../../../hooks/useMutation';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import type { DatabaseEngine } from '../../../usecases/queries/DatabaseEngine';
import { Button, Notice, Sheet, Text, TextField } from '../../ui';

const MAX_RESULT_LENGTH = 4000;

interface FunctionTestSheetProps {
  engine: DatabaseEngine;
  definition: FunctionDefinition;
  /** The name of the saved function that `definition` replaces. */
  savedName?: string;
  isVisible: boolean;
  onClose: () => void;
}

export function FunctionTestSheet({
  engine,
  definition,
  savedName,
  isVisible,
  onClose,
}: FunctionTestSheetProps) {
  const { t } = useTranslation();
  const [argumentSources, setArgumentSources] = useState<
    Record<number, string>
  >({});
  const [outcome, setOutcome] = useState<
    { resultJson: string } | { error: unknown }
  >();

  async function callFunction() {
    const catalog = await engine.loadCatalog();
    const otherFunctions = catalog.functions.filter(
      ({ name }) => name !== savedName && name !== definition.name,
    );
    return engine.runJob({
      type: 'testFunction',
      request: {
        catalog: { ...catalog, functions: [...otherFunctions, definition] },
        functionName: definition.name,
        argumentSources: definition.params.map(
          (_, index) => argumentSources[index]?.trim() || 'null',
        ),
      },
    });
  }

  const test = useMutation(callFunction, {
    onSuccess: result =>
      setOutcome({ resultJson: JSON.stringify(result, null, 2) }),
    onError: error => {
      setOutcome({ error });
      return true;
    },
  });

  return (
    <Sheet
      visible={isVisible}
      title={t('queries.functions.testTitle', { name: definition.name })}
      onClose={onClose}
      onClosed={() => setOutcome(undefined)}
      footer={
        <>
          {outcome && (
            <ScrollView alwaysBounceVertical={false} style={styles.outcome}>
              {'error' in outcome ? (
                <Notice
                  tone="danger"
                  message={getErrorMessage(outcome.error, t)}
                />
              ) : (
                <Notice tone="success" title={t('queries.functions.result')}>
                  <Text variant="code" selectable>
                    {outcome.resultJson.slice(0, MAX_RESULT_LENGTH)}
                  </Text>
                </Notice>
              )}
            </ScrollView>
          )}
          <Button
            label={t('queries.functions.runTest')}
            isLoading={test.isPending}
            onPress={() => {
              Keyboard.dismiss();
              test.mutate();
            }}
          />
        </>
      }
    >
      {definition.params.length > 0 && (
        <Text variant="caption" color="textMuted">
          {t('queries.functions.argumentsHint')}
        </Text>
      )}
      {definition.params.map((parameterName, index) => (
        <TextField
          key={parameterName}
          label={parameterName}
          placeholder="null"
          value={argumentSources[index] ?? ''}
          onChangeText={source =>
            setArgumentSources({ ...argumentSources, [index]: source })
          }
          onFocus={() => setOutcome(undefined)}
          isLabelMonospace
          isMonospace
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ outcome: { maxHeight: 200 } });
