import { HeaderBar } from '@/components/ui/HeaderBar';
import { Logo } from '@/components/ui/Logo';

export function CompanyHeader() {
  return (
    <HeaderBar>
      <Logo size={40} />
    </HeaderBar>
  );
}
