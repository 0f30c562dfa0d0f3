import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useTheme } from '../../../context/ThemeContext';
import { useFormatters } from '../../../hooks/useFormatters';
import { sizes } from '../../../theme/Theme';
import {
  fromHtmlInputValue,
  toHtmlInputValue,
} from '../../../utils/cells/htmlInputValues';
import { PreviewFrame } from '../../preview/PreviewFrame';
import { CellText } from '../../ui';
import { buildInputDocument } from './buildInputDocument';
import type { CellControlProps } from './CellControlProps';
import { ControlFrame } from './ControlFrame';

const MAX_HEIGHT = 400;

const messageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('height'), height: z.number() }),
  z.object({
    type: z.literal('value'),
    value: z.union([
      z.null(),
      z.boolean(),
      z.number(),
      z.string(),
      z.array(z.string()),
    ]),
  }),
]);

type CustomHtmlControlProps = CellControlProps & { inputHtml: string };

/** Displays a custom datatype's input HTML in an isolated frame. */
export function CustomHtmlControl(props: CustomHtmlControlProps) {
  const { isDark } = useTheme();
  const [clearCount, setClearCount] = useState(0);

  function clearValue(): void {
    props.onChange(null);
    setClearCount(count => count + 1);
  }

  return (
    <ControlFrame {...props} onChange={clearValue}>
      <InputFrame
        key={`${clearCount} ${isDark} ${props.inputHtml}`}
        {...props}
      />
      {/* A colour or range input cannot look empty. */}
      {props.value === null && <CellText text={null} />}
    </ControlFrame>
  );
}

/** Loads its page once, with the value at that time. Afterwards values flow only from the page to the form. */
function InputFrame({
  column,
  inputHtml,
  label,
  value,
  onChange,
}: CustomHtmlControlProps) {
  const theme = useTheme();
  const { decimalSeparator } = useFormatters();
  const [height, setHeight] = useState(sizes.control);
  const [html] = useState(() =>
    buildInputDocument({
      inputHtml,
      theme,
      baseType: column.type,
      value: toHtmlInputValue(column.type, value),
    }),
  );

  function handleMessage(data: unknown): void {
    const message = messageSchema.safeParse(data).data;
    if (message?.type === 'height') {
      setHeight(
        Math.min(Math.max(message.height, sizes.touchTarget), MAX_HEIGHT),
      );
    } else if (message?.type === 'value') {
      onChange(
        fromHtmlInputValue(column.type, message.value, decimalSeparator),
      );
    }
  }

  return (
    <View style={[styles.frame, { height }]}>
      <PreviewFrame
        html={html}
        accessibilityLabel={label}
        onMessage={handleMessage}
        style={styles.page}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // The default white would flash in the dark theme until the page has loaded.
  page: { backgroundColor: 'transparent' },
});
