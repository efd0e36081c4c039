import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { colors } from '@/constants/theme';
import { getKeptLength, getKeptOffcutId } from '@/domain/bar-plan/offcutRules';
import type { SawStep } from '@/domain/bar-plan/sawSequence';
import { formatRoles } from '@/domain/material-lists/buildCuttingList';
import { useAddOffcut, useWasOffcutAdded } from '@/hooks/bar-plan/useOffcuts';
import { useShowSaveError } from '@/hooks/useShowSaveError';

type Props = { step: SawStep; isBarFinished: boolean; minimumOffcutMm: number };

/** An offcut can be kept only once its bar is cut, so that no plan counts on one that is not there. */
export function KeepOffcut({ step: { view, bar }, isBarFinished, minimumOffcutMm }: Props) {
  const { t } = useTranslation();
  const id = getKeptOffcutId(view.plan, bar);
  const isKept = useWasOffcutAdded(id);
  const addOffcut = useAddOffcut();
  const onError = useShowSaveError();
  const length = getKeptLength(view.plan, bar, minimumOffcutMm);

  if (length === null || !(isBarFinished || isKept)) {
    return (
      <AppText variant="label" color={colors.secondaryText} isCentered>
        {length === null
          ? t('barPlan.keep.scrap', { length: bar.offcut_mm })
          : t('barPlan.keep.later', { length })}
      </AppText>
    );
  }
  if (isKept) return <Banner tone="success" message={t('barPlan.keep.done', { length })} />;

  const offcut = {
    id,
    group: view.plan.group,
    profile_name: formatRoles(t, view.roles),
    length_mm: length,
    reserved_by_bar_plan_id: null,
  };
  return (
    <Button
      variant="pill"
      icon="layers-outline"
      label={t('barPlan.keep.action', { length })}
      onPress={() => addOffcut.mutate(offcut, { onError })}
    />
  );
}
