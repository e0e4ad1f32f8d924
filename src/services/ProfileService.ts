// Her settings and her emergency contact.
import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';
import { addRecentPlace, isSamePlace } from '../domain/place';
import {
  contactSchema,
  settingsSchema,
  type EmergencyContact,
  type Place,
  type Settings,
} from '../domain/records';
import { toIsoTime } from '../helpers/isoTime';
import { selectLanguage } from '../i18n/selectLanguage';
import type { Ports } from '../ports';
import { CONTACT_KEY, SETTINGS_KEY } from '../storage/collections';
import type { RecordStore } from '../storage/RecordStore';
import { readOrDefault } from './readOrDefault';

export interface Profile {
  settings: Settings;
  contact: EmergencyContact | null;
}

export class ProfileService {
  readonly store;
  /** Nothing is written before a successful read, which would replace her data with defaults. */
  private isLoaded = false;

  constructor(
    private readonly ports: Ports,
    private readonly records: RecordStore,
  ) {
    this.store = createStore<Profile>(() => ({
      settings: {
        sensitivity: 'standard',
        language: selectLanguage(readOrDefault(() => ports.localeSource.getLanguageCodes(), [])),
        onboarded: false,
        homePlace: null,
        recentPlaces: [],
        geocoderUrl: null,
      },
      contact: null,
    }));
  }

  async load(): Promise<void> {
    const settings = await this.records.read(SETTINGS_KEY, settingsSchema);
    const contact = await this.records.read(CONTACT_KEY, contactSchema);
    this.isLoaded = true;
    this.store.setState({ settings: settings ?? this.getSettings(), contact });
  }

  getSettings(): Settings {
    return this.store.getState().settings;
  }

  getContact(): EmergencyContact | null {
    return this.store.getState().contact;
  }

  updateSettings(changes: Partial<Settings>): void {
    const settings = { ...this.getSettings(), ...changes };
    this.store.setState({ settings });
    if (this.isLoaded) void this.records.writeInBackground({ [SETTINGS_KEY]: settings });
  }

  addRecentPlace(place: Place): void {
    this.updateSettings({ recentPlaces: addRecentPlace(this.getSettings().recentPlaces, place) });
  }

  removeRecentPlace(place: Place): void {
    const { recentPlaces } = this.getSettings();
    this.updateSettings({ recentPlaces: recentPlaces.filter(other => !isSamePlace(other, place)) });
  }

  /** Also removes the recent place with home's label, which the search list hides behind home. */
  removeHomePlace(): void {
    const { homePlace, recentPlaces } = this.getSettings();
    this.updateSettings({
      homePlace: null,
      recentPlaces: recentPlaces.filter(({ label }) => label !== homePlace?.label),
    });
  }

  /** `fields` come from parseContactForm. Rejects, and changes nothing, when the write fails. */
  async saveContact(fields: Omit<EmergencyContact, 'id' | 'createdAt'>): Promise<void> {
    if (!this.isLoaded) await this.load();
    const previousContact = this.getContact();
    const contact = {
      ...fields,
      id: previousContact?.id ?? uuid.v4(),
      createdAt: previousContact?.createdAt ?? toIsoTime(this.ports.clock.getWallTimeMs()),
    };
    await this.records.write({ [CONTACT_KEY]: contact });
    this.store.setState({ contact });
  }

  async deleteContact(): Promise<void> {
    await this.records.write({ [CONTACT_KEY]: null });
    this.store.setState({ contact: null });
  }

  reset(): void {
    this.store.setState(this.store.getInitialState());
  }
}
