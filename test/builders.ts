import type { ColorCall } from '@/domain/records/call';
import type { EventRecord } from '@/domain/records/event';
import type { Payment } from '@/domain/records/payment';
import { EMPTY_PROFILE, type Profile } from '@/domain/records/profile';
import type { ServiceEntry } from '@/domain/records/serviceEntry';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/records/settings';

const CREATED_AT = '2027-01-01T09:00';

export function buildCall(fields: Partial<ColorCall> = {}): ColorCall {
  const date = fields.date ?? '2027-01-12';
  return {
    calledAt: null,
    createdAt: `${date}T06:30`,
    date,
    note: null,
    outcome: 'notCalled',
    ...fields,
  };
}

export function buildEvent(fields: Partial<EventRecord> = {}): EventRecord {
  return {
    addToCalendar: false,
    awaitsNewDate: false,
    createdAt: CREATED_AT,
    frequency: null,
    id: 'event-1',
    kind: 'courtDate',
    location: null,
    movedFromDate: null,
    notes: null,
    remind: true,
    seriesId: null,
    startsAt: '2027-01-22T14:00',
    status: 'scheduled',
    timeZone: 'America/Chicago',
    title: 'Review hearing',
    ...fields,
  };
}

export function buildPayment(fields: Partial<Payment> = {}): Payment {
  const date = fields.date ?? '2027-01-08';
  return {
    amountCents: 12_000,
    category: 'restitution',
    createdAt: `${date}T13:00`,
    date,
    id: 'payment-1',
    notes: null,
    reference: null,
    ...fields,
  };
}

export function buildProfile(fields: Partial<Profile> = {}): Profile {
  return { ...EMPTY_PROFILE, createdAt: CREATED_AT, ...fields };
}

export function buildServiceEntry(
  fields: Partial<ServiceEntry> = {},
): ServiceEntry {
  const date = fields.date ?? '2027-01-09';
  return {
    createdAt: `${date}T16:00`,
    date,
    hours: 4,
    id: 'entry-1',
    notes: null,
    organization: 'Food bank',
    ...fields,
  };
}

export function buildSettings(fields: Partial<Settings> = {}): Settings {
  return { ...DEFAULT_SETTINGS, ...fields };
}
