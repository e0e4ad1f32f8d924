// The icon of each phone setup item.
import type { LucideIcon } from 'lucide-react-native';
import BatteryChargingIcon from 'lucide-react-native/icons/battery-charging';
import BatteryLowIcon from 'lucide-react-native/icons/battery-low';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import CrosshairIcon from 'lucide-react-native/icons/crosshair';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MaximizeIcon from 'lucide-react-native/icons/maximize';
import PhoneOutgoingIcon from 'lucide-react-native/icons/phone-outgoing';
import PlaneIcon from 'lucide-react-native/icons/plane';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import UserIcon from 'lucide-react-native/icons/user';
import type { SetupItemId } from '../../domain/phoneSetup';

export const SETUP_ICONS: Record<SetupItemId, LucideIcon> = {
  location: MapPinIcon,
  preciseLocation: CrosshairIcon,
  locationServices: LocateFixedIcon,
  contact: UserIcon,
  airplaneMode: PlaneIcon,
  phone: PhoneOutgoingIcon,
  notifications: BellRingIcon,
  backgroundLocation: SmartphoneIcon,
  batterySaver: BatteryLowIcon,
  fullScreenAlerts: MaximizeIcon,
  batteryOptimization: BatteryChargingIcon,
};
