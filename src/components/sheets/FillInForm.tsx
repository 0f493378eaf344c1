import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import { FieldError } from '../ui/FieldError';
import { ColumnPairFields } from './ColumnPairFields';
import { LoginDomainField } from './LoginDomainField';
import { SheetSourceStrip } from './SheetSourceStrip';
import type { FillInSource, FillInState } from './useFillIn';

interface FillInFormProps extends FillInSource {
  fillIn: FillInState;
}

export function FillInForm({ upload, preview, fillIn }: FillInFormProps): ReactElement {
  const { t } = useTranslation('sheets');
  const { isLoading, fieldErrors } = fillIn;
  const isDomainUseful = preview.hasBareLogins && preview.unmatchedRows.length > 0;
  return (
    <>
      <SheetSourceStrip
        title={upload.file.fileName}
        subtitle={t('matchedCount', { count: preview.matchedCount })}
        disabled={isLoading}
        onClear={fillIn.clearSource}
      />
      {preview.matchedCount === 0 && <Banner variant="box" message={t('nobodyMatched')} />}
      {(isDomainUseful || upload.domain !== undefined) && (
        <LoginDomainField
          appliedDomain={upload.domain}
          error={fieldErrors.domain}
          isLoading={isLoading}
          onApply={(domain) => fillIn.loadPreview({ ...upload, domain })}
        />
      )}
      <ColumnPairFields
        preview={preview}
        pairs={fillIn.pairs}
        disabled={isLoading}
        onChange={fillIn.setPairs}
      />
      <FieldError message={fieldErrors.pairs ?? fieldErrors.file} />
    </>
  );
}
