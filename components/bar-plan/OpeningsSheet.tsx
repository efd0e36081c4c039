import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { OpeningThumbnail } from '@/components/drawing/OpeningThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CheckboxIndicator } from '@/components/ui/CheckboxIndicator';
import { Divider } from '@/components/ui/Divider';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { formatOpeningTitle, formatSize } from '@/domain/opening/formatOpening';
import { getFrameSize } from '@/domain/opening/getFrameSize';
import type { Opening } from '@/types/records';

type Props = {
  openings: readonly Opening[];
  initialIds: ReadonlySet<string>;
  onApply: (openingIds: ReadonlySet<string>) => void;
  onClose: () => void;
  /** A dialog that opens from this sheet. */
  children: ReactNode;
};

export function OpeningsSheet({ openings, initialIds, onApply, onClose, children }: Props) {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const count = openings.filter(({ id }) => selectedIds.has(id)).length;
  const areAllSelected = count === openings.length;

  function toggleOpening({ id }: Opening): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(id)) nextIds.add(id);
    setSelectedIds(nextIds);
  }

  return (
    <Sheet
      visible
      isScrollable={false}
      title={t('barPlan.openings.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('barPlan.openings.submit', { count })}
          disabled={count === 0}
          onPress={() => onApply(selectedIds)}
        />
      }
    >
      <Row>
        <AppText variant="caption" color={colors.secondaryText} style={layoutStyles.fill}>
          {t('barPlan.openings.hint')}
        </AppText>
        <Button
          variant="text"
          label={t(areAllSelected ? 'barPlan.openings.selectNone' : 'barPlan.openings.selectAll')}
          onPress={() =>
            setSelectedIds(new Set(areAllSelected ? [] : openings.map(({ id }) => id)))
          }
        />
      </Row>
      <FlatList
        data={openings}
        extraData={selectedIds}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <OpeningOption
            opening={item}
            isSelected={selectedIds.has(item.id)}
            onPress={() => toggleOpening(item)}
          />
        )}
      />
      {children}
    </Sheet>
  );
}

type OptionProps = { opening: Opening; isSelected: boolean; onPress: () => void };

function OpeningOption({ opening, isSelected, onPress }: OptionProps) {
  const title = formatOpeningTitle(opening);
  return (
    <Touchable role="checkbox" aria-label={title} aria-checked={isSelected} onPress={onPress}>
      <ListRow
        title={title}
        detail={`${formatSize(getFrameSize(opening))} · ${opening.series_name}`}
        leading={<OpeningThumbnail opening={opening} width={52} height={46} />}
        trailing={<CheckboxIndicator isChecked={isSelected} />}
      />
    </Touchable>
  );
}
