import { OfflineBanner } from '../../ui/banner';
import { Screen } from '../../ui/screen';
import { useRiderRefresh } from '../auth/account';
import { ModerationLinks } from '../moderation/moderation-links';
import { DataSection } from './data-section';
import { DetailsForm } from './details-form';
import { FeedbackForm } from './feedback-form';
import { LeaveButtons } from './leave-buttons';
import { ProfileHead } from './profile-head';
import { t } from './strings.ts';
import { UnitsSection } from './units-section';

export function ProfileScreen() {
  useRiderRefresh();
  return (
    <Screen>
      <OfflineBanner text={t('offline')} />
      <ProfileHead />
      <DetailsForm />
      <UnitsSection />
      <FeedbackForm />
      <ModerationLinks />
      <DataSection />
      <LeaveButtons />
    </Screen>
  );
}
