import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CollapsibleCard } from '@/components/ui/CollapsibleCard';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/theme';

import { FormulaDiagram } from './FormulaDiagram';

const ENTRIES = [
  ['W, H', 'frame'],
  ['Si, Hi', 'cell'],
  ['Mi', 'mullions'],
  ['Ti', 'transoms'],
  ['N', 'sectionCount'],
  ['S1, S2…', 'sectionWidths'],
  ['floor, ceil', 'rounding'],
] as const;

export function FormulaHelp() {
  const { t } = useTranslation();
  return (
    <CollapsibleCard
      title={t('catalog.formula.helpTitle')}
      summary={t('catalog.formula.helpSummary')}
    >
      <FormulaDiagram />
      {ENTRIES.map(([names, key]) => (
        <Row key={key} isTopAligned>
          <AppText variant="label" style={styles.names}>
            {names}
          </AppText>
          <AppText variant="detail" color={colors.secondaryText} style={layoutStyles.fill}>
            {t(`catalog.formula.help.${key}`)}
          </AppText>
        </Row>
      ))}
    </CollapsibleCard>
  );
}

const styles = StyleSheet.create({
  names: { width: 76 },
});
