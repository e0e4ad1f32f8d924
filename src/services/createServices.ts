// Creates the services over a set of ports and connects them. They outlive the React tree.
import { runBestEffort } from '../helpers/runBestEffort';
import { createI18n } from '../i18n/createI18n';
import type { Ports } from '../ports';
import { INCIDENTS, ROUTES } from '../storage/collections';
import { RecordStore } from '../storage/RecordStore';
import { RouteRepository } from '../storage/RouteRepository';
import { WalkRepository } from '../storage/WalkRepository';
import { AlarmService } from './AlarmService';
import { BackgroundService } from './BackgroundService';
import { CallService } from './CallService';
import { EmergencyService } from './EmergencyService';
import { LaunchService } from './LaunchService';
import { LocationService } from './LocationService';
import { MediaService } from './MediaService';
import { subscribeToNotificationActions } from './notificationActions';
import { PagedList } from './PagedList';
import { PhoneSetupService } from './PhoneSetupService';
import { PracticeService } from './PracticeService';
import { PrivacyService } from './PrivacyService';
import { ProfileService } from './ProfileService';
import { RouteService } from './RouteService';
import { SearchService } from './SearchService';
import { WalkAlerts } from './WalkAlerts';
import { WalkMonitor } from './WalkMonitor';
import { WalkRecorder } from './WalkRecorder';
import { WalkStarter } from './WalkStarter';
import { createWalkStore } from './walkStore';

export type Services = ReturnType<typeof createServices>;

export function createServices(ports: Ports) {
  const { clock, fileStore } = ports;
  const records = new RecordStore(ports.keyValueStore);
  const routeRepository = new RouteRepository(records);
  const walkStore = createWalkStore();

  const profile = new ProfileService(ports, records);
  const i18n = createI18n(profile.getSettings().language);
  profile.store.subscribe(({ settings }) => {
    if (settings.language !== i18n.language) void i18n.changeLanguage(settings.language);
  });

  const phoneSetup = new PhoneSetupService(ports, walkStore);
  const location = new LocationService(ports, phoneSetup, walkStore);
  const alarm = new AlarmService(ports.alarmPlayer);
  const calls = new CallService(ports, records, location, alarm, walkStore);
  const monitor: WalkMonitor = new WalkMonitor({
    ports,
    walkStore,
    profile,
    location,
    calls,
    alarm,
    recorder: new WalkRecorder(clock, new WalkRepository(records), routeRepository),
    offerEmergencySheet: () => emergency.offerSheet(),
  });
  const emergency = new EmergencyService(ports, calls, monitor);

  const media = new MediaService(ports, records, location, calls, walkStore);
  const alerts = new WalkAlerts(ports, i18n, alarm, profile, phoneSetup, walkStore);
  const background = new BackgroundService(ports, i18n, phoneSetup, walkStore);
  const routes = new RouteService(clock, routeRepository, monitor, new PagedList(records, ROUTES));
  const search = new SearchService(ports, profile, location, routeRepository);
  const launch = new LaunchService(ports, profile, phoneSetup, monitor, alerts);

  runBestEffort(() => subscribeToNotificationActions(ports.notifier, launch, monitor, emergency));
  // She may have freed space, or the process may be about to end.
  ports.deviceStatus.subscribeToForeground(() => void records.retryPendingChanges());

  return {
    clock,
    surfaces: ports.surfaces,
    hardwareBack: ports.hardwareBack,
    canPlaceCalls: ports.dialer.canPlaceCalls,
    defaultGeocoderUrl: ports.defaultGeocoderUrl,
    i18n,
    records,
    launch,
    profile,
    phoneSetup,
    location,
    calls,
    emergency,
    monitor,
    background,
    routes,
    search,
    media,
    incidents: new PagedList(records, INCIDENTS),
    starter: new WalkStarter(monitor, phoneSetup, location, profile, routes, launch),
    practice: new PracticeService(ports, alarm, walkStore),
    privacy: new PrivacyService({ fileStore, records, walkStore, profile, search, calls }),
  };
}
