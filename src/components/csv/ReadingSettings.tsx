import { useTranslation } from 'react-i18next';
import type { CsvOptions, CsvPreview } from '../../api/csvApi';
import { SelectField } from '../ui';

const NO_HEADER_LINE = 0;
const CODE_PAGES = [
  'cp1252',
  'cp1250',
  'cp1251',
  'cp1253',
  'cp1254',
  'cp1255',
  'cp1256',
  'cp1257',
  'cp932',
  'gbk',
  'cp950',
  'cp949',
] as const;

interface ReadingSettingsProps {
  /** Undefined when the file could not be read. */
  preview: CsvPreview | undefined;
  options: CsvOptions;
  onChange: (changes: CsvOptions) => void;
}

export function ReadingSettings({
  preview,
  options,
  onChange,
}: ReadingSettingsProps) {
  const { t } = useTranslation();

  return (
    <>
      {preview && (
        <SelectField
          label={t('csv.reading.headerLine')}
          hint={
            preview.headerLine > preview.leadingLines[0].line
              ? t('csv.reading.preambleHint')
              : undefined
          }
          options={[
            ...preview.leadingLines.map(({ line, text }) => ({
              value: String(line),
              label: t('csv.reading.headerOption', { line, text }),
            })),
            { value: String(NO_HEADER_LINE), label: t('csv.reading.noHeader') },
          ]}
          value={String(options.headerLine ?? preview.headerLine)}
          onChange={line => onChange({ headerLine: Number(line) })}
        />
      )}
      {!preview?.isUnicode && (
        <SelectField
          label={t('csv.reading.codePage')}
          hint={t('csv.reading.codePageHint')}
          options={CODE_PAGES.map(value => ({
            value,
            label: t(`csv.reading.codePages.${value}`),
          }))}
          value={options.codePage ?? CODE_PAGES[0]}
          onChange={codePage => onChange({ codePage })}
        />
      )}
    </>
  );
}
