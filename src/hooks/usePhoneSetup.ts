// The phone's permissions and switches, and what they mean for a walk.
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { findWalkBlocker, listSetupProblems } from '../domain/phoneSetup';
import { getCallCapability, getReadiness } from '../services/PhoneSetupService';
import { useContact } from './useProfile';

export function usePhoneSetup() {
  const setup = useStore(useServices().phoneSetup.store);
  const readiness = getReadiness(setup, useContact() !== null);
  return {
    readiness,
    problems: listSetupProblems(readiness),
    walkBlocker: findWalkBlocker(readiness),
    callCapability: getCallCapability(setup),
  };
}
