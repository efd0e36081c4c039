import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentButtons } from '@/components/documents/DocumentButtons';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { buildCuttingListCsv, buildCuttingListPdf } from '@/documents/cuttingListDocuments';
import { buildGlassListCsv, buildGlassListPdf } from '@/documents/glassListDocuments';
import type { OpeningWithVariant } from '@/domain/opening/openingWithVariant';
import { useIsTablet } from '@/hooks/useIsTablet';

import { GlassList } from './GlassList';
import { LeftOutBanner } from './LeftOutBanner';
import { ProfileList } from './ProfileList';

type Props = { projectId: string; items: readonly OpeningWithVariant[] };

const LIST_KINDS = ['profiles', 'glass'] as const;

/** A project's cutting list or glass list, with the switch between them and their documents. */
export function MaterialLists({ projectId, items }: Props) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const [listKind, setListKind] = useState<(typeof LIST_KINDS)[number]>('profiles');
  const openings = useMemo(() => items.map(({ opening }) => opening), [items]);
  const isGlass = listKind === 'glass';

  const header = (
    <>
      <View style={[styles.toolbar, isTablet && styles.wideToolbar]}>
        <SegmentedControl
          label={t('cuttingList.view')}
          isLabelHidden
          options={LIST_KINDS.map((value) => ({ value, label: t(`cuttingList.${value}`) }))}
          value={listKind}
          onChange={setListKind}
          style={isTablet && styles.wideSwitch}
        />
        <DocumentButtons
          projectId={projectId}
          buildPdf={(context) =>
            isGlass ? buildGlassListPdf(context, openings) : buildCuttingListPdf(context, items)
          }
          buildCsv={(context) =>
            isGlass ? buildGlassListCsv(context, openings) : buildCuttingListCsv(context, items)
          }
        />
      </View>
      <LeftOutBanner openings={openings} />
    </>
  );
  return isGlass ? (
    <GlassList openings={openings} header={header} />
  ) : (
    <ProfileList items={items} header={header} />
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.md },
  wideToolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  wideSwitch: { width: 320 },
});
