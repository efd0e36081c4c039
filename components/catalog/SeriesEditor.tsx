import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Footer } from '@/components/ui/Footer';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { FIELD_LIMITS } from '@/constants/fieldLimits';
import { listConstantNames, parseConstants } from '@/domain/series/constantRows';
import { validateSeries } from '@/domain/series/seriesForm';
import { useSeriesDraft } from '@/hooks/catalog/useSeriesDraft';
import { useIsSeriesChangedElsewhere } from '@/hooks/catalog/useSeriesEdit';
import { useSeriesForm } from '@/hooks/catalog/useSeriesForm';
import { useSaveSeries } from '@/hooks/catalog/useSeriesMutations';
import type { SeriesEdit } from '@/services/database/repositories/seriesEdits';
import type { Series } from '@/types/records';

import { CuttingTable } from './CuttingTable';
import { RuleEditor, type RuleTarget } from './RuleEditor';
import { SeriesFields } from './SeriesFields';
import { SeriesTableFooter } from './SeriesTableFooter';
import { type SeriesView, SeriesViews } from './SeriesViews';

type Props = { edit: SeriesEdit; onSaved: (series: Series) => void };

export function SeriesEditor({ edit, onSaved }: Props) {
  const { t } = useTranslation();
  const state = useSeriesForm(edit.savedValues, edit.draftValues);
  const { form, values, hasUnsavedChanges } = state;
  const [view, setView] = useState<SeriesView>('table');
  const [target, setTarget] = useState<RuleTarget | null>(null);
  const discardDraft = useSeriesDraft(edit, hasUnsavedChanges ? values : null);
  const { allowLeaving, discardDialog } = useUnsavedChangesGuard(hasUnsavedChanges, discardDraft);
  const saveMutation = useSaveSeries(edit, (series) => {
    allowLeaving();
    onSaved(series);
  });
  const isChangedElsewhere = useIsSeriesChangedElsewhere(edit) && saveMutation.isIdle;
  const error = form.formState.isSubmitted ? validateSeries(t, values) : undefined;

  const submit = form.handleSubmit(
    (content) => saveMutation.mutate(content),
    () => setView('table'),
  );

  const header = (
    <>
      {edit.draftValues && <Banner tone="info" message={t('catalog.editor.draftRestored')} />}
      <SeriesFields state={state} isNewSeries={edit.baseUpdatedAt === null} />
      {values.profiles.length === 0 && (
        <Banner
          tone="brand"
          icon="list-outline"
          title={t('catalog.editor.emptyTitle')}
          message={t('catalog.editor.emptyMessage')}
        />
      )}
    </>
  );

  return (
    <>
      <SeriesViews
        series={{ ...values, constants: parseConstants(values.constants) }}
        view={view}
        onViewChange={setView}
      >
        <CuttingTable
          series={values}
          constantNames={listConstantNames(values.constants)}
          onRulePress={setTarget}
          header={header}
          footer={
            <SeriesTableFooter
              values={values}
              onAddPaneRule={() => setTarget({ type: 'pane', index: values.pane_rules.length })}
            />
          }
        />
      </SeriesViews>
      <Footer>
        {!!error && <Banner tone="error" message={error} />}
        {isChangedElsewhere && (
          <Banner tone="warning" message={t('catalog.editor.changedElsewhere')} />
        )}
        <ButtonRow>
          <Button
            variant="outline"
            icon="add"
            label={t('catalog.editor.addProfile')}
            disabled={values.profiles.length >= FIELD_LIMITS.SeriesData.profiles.maxItems}
            onPress={() => setTarget({ type: 'profile', index: values.profiles.length })}
          />
          <Button
            label={t('common.actions.save')}
            isLoading={saveMutation.isPending}
            onPress={submit}
          />
        </ButtonRow>
      </Footer>
      {target && <RuleEditor state={state} target={target} onTargetChange={setTarget} />}
      {discardDialog}
    </>
  );
}
