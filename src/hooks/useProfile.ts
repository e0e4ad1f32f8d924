// Her settings and contact.
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';

export function useSettings() {
  return useStore(useServices().profile.store, ({ settings }) => settings);
}

export function useLanguage() {
  return useStore(useServices().profile.store, ({ settings }) => settings.language);
}

export function useContact() {
  return useStore(useServices().profile.store, ({ contact }) => contact);
}
