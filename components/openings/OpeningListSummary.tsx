import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { Opening } from '@/types/records';

type Props = { openings: readonly Opening[]; onReview: () => void };

/** The number of openings, and the way to the check before leaving the site. */
export function OpeningListSummary({ openings, onReview }: Props) {
  const { t } = useTranslation();
  if (openings.length === 0) return null;
  return (
    <SectionHeading
      title={t('opening.list.count', { count: openings.length })}
      trailing={
        <Button
          variant="pill"
          icon="clipboard-outline"
          label={t('survey.review.title')}
          onPress={onReview}
        />
      }
    />
  );
}
