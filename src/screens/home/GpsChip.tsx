// The quality of the GPS signal.
import LocateIcon from 'lucide-react-native/icons/locate';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import LocateOffIcon from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { StatusChip } from '../../components/StatusChip';
import { useServices } from '../../context/ServicesContext';
import { getGpsStatus } from '../../domain/fix';
import { useLastFix } from '../../hooks/useLastFix';
import { useNowMs } from '../../hooks/useNowMs';
import { isLocationAvailable } from '../../services/PhoneSetupService';

const APPEARANCES = {
  good: { icon: LocateFixedIcon, tone: 'success' },
  weak: { icon: LocateIcon, tone: 'warning' },
  off: { icon: LocateOffIcon, tone: 'neutral' },
} as const;

export function GpsChip() {
  const { t } = useTranslation();
  const isAvailable = useStore(useServices().phoneSetup.store, isLocationAvailable);
  const status = getGpsStatus(isAvailable, useLastFix(), useNowMs());
  return <StatusChip {...APPEARANCES[status]} label={t(`home.gps.${status}`)} />;
}
