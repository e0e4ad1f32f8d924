// Every call to the contact or to 112, with what really happened.
import PhoneIcon from 'lucide-react-native/icons/phone';
import PhoneOffIcon from 'lucide-react-native/icons/phone-off';
import PhoneOutgoingIcon from 'lucide-react-native/icons/phone-outgoing';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconBadge } from '../../components/IconBadge';
import { Illustration } from '../../components/Illustration';
import { ListRow } from '../../components/ListRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { StateMessage } from '../../components/StateMessage';
import { StoredList } from '../../components/StoredList';
import { TitleHeader } from '../../components/TitleHeader';
import { useServices } from '../../context/ServicesContext';
import type { Incident } from '../../domain/records';
import { formatDateTime } from '../../helpers/format';
import { useLanguage } from '../../hooks/useProfile';
import { describePosition } from '../../i18n/positionText';

const RESULT_BADGES = {
  call_placed: { icon: PhoneOutgoingIcon, tone: 'success' },
  dialer_opened: { icon: PhoneIcon, tone: 'accent' },
  failed: { icon: PhoneOffIcon, tone: 'warning' },
} as const;

export function IncidentHistoryScreen() {
  const { t } = useTranslation();
  const { incidents, calls } = useServices();
  // A check-in or 112 can add an incident while this screen is open. A new key reloads the list.
  const listKey = useStore(
    calls.store,
    ({ lastIncident }) => `${lastIncident?.id} ${lastIncident?.result}`,
  );
  const language = useLanguage();

  function renderIncident(incident: Incident) {
    const { type, result, failureReason } = incident;
    const resultText = t(`call.result.${result}`);
    return (
      <ListRow
        variant="card"
        leading={<IconBadge {...RESULT_BADGES[result]} />}
        title={t(`history.type.${type}`)}
        details={[
          failureReason ? `${resultText}. ${t(`call.failure.${failureReason}`)}` : resultText,
          formatDateTime(incident.at, language),
          describePosition(t, incident),
        ]}
      />
    );
  }

  return (
    <ScreenLayout header={<TitleHeader title={t('history.title')} />} isScrollable={false}>
      <StoredList
        key={listKey}
        list={incidents}
        renderItem={renderIncident}
        emptyState={
          <StateMessage
            picture={<Illustration icon={ShieldCheckIcon} />}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
