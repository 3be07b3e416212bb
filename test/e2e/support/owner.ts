import { randomUUID } from 'node:crypto';

import type { components } from '@/api/schema';

import { getCalendarDate } from './calendar';
import { apiUrl } from './environment';
import { createClientHeaders, createEmailAddress, createTagCode } from './randomValues';

type Schemas = components['schemas'];
type Item = Schemas['Item'];
type ItemFields = Schemas['ItemPatch'] & { tagCode?: string; isLost?: boolean };

/** An account, driven through the HTTP API. */
export class Owner {
  readonly email = createEmailAddress();
  readonly password = 'correct horse battery';
  readonly pushToken = randomUUID();
  session!: Schemas['AuthSession'];
  private readonly clientHeaders = createClientHeaders();

  /** Past onboarding, with a phone number and a contact email that are not shared. */
  static async create(account: Schemas['AccountPatch']): Promise<Owner> {
    const owner = new Owner();
    const { email, password } = owner;
    owner.session = await owner.sendRequest('POST', '/auth/sign-up', { email, password });
    await owner.updateAccount({
      displayName: 'Camille Martin',
      phone: '+33639981234',
      email: 'camille.martin@example.com',
      onboardingCompleted: true,
      ...account,
    });
    return owner;
  }

  /** `path` is under /api/v1. Throws unless the status is 2xx. */
  async sendRequest<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const isForm = body instanceof FormData;
    const response = await fetch(`${apiUrl}/api/v1${path}`, {
      method,
      headers: {
        ...this.clientHeaders,
        ...(this.session && { Authorization: `Bearer ${this.session.token}` }),
        ...(body !== undefined && !isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }

  async updateAccount(patch: Schemas['AccountPatch']): Promise<void> {
    this.session.user = await this.sendRequest('PATCH', '/account', patch);
  }

  /** A blue suitcase named "Blue suitcase", unless `fields` says otherwise. */
  async createItem({ tagCode, isLost, ...fields }: ItemFields = {}): Promise<Item> {
    const id = randomUUID();
    const path = `/items/${id}`;
    const newItem = { id, name: 'Blue suitcase', type: 'suitcase', colour: 'blue' };
    await this.sendRequest('POST', '/items', newItem);
    if (tagCode) await this.sendRequest('PUT', `${path}/tag`, { tagCode });
    if (isLost) await this.sendRequest('PUT', `${path}/status`, { status: 'lost' });
    return this.sendRequest('PATCH', path, fields);
  }

  async createTaggedItem(fields: ItemFields = {}): Promise<Item & { tagCode: string }> {
    const tagCode = fields.tagCode ?? createTagCode();
    return { ...(await this.createItem({ ...fields, tagCode })), tagCode };
  }

  async registerTracker(serial: string, assignedItemId?: string): Promise<void> {
    await this.sendRequest('PUT', '/tracker', { id: randomUUID(), serial });
    if (!assignedItemId) return;
    const assignment = { id: randomUUID(), itemId: assignedItemId, from: new Date() };
    await this.sendRequest('POST', '/tracker/assignments', assignment);
  }

  /** Adds the first leg that the flight source returns. `date` defaults to today in Paris. */
  async addFlight(flightIata: string, itemIds: string[] = [], date = getCalendarDate(0)) {
    const { legs, fetchedAt } = await this.sendRequest<Schemas['FlightLookup']>(
      'GET',
      `/flight-legs?${new URLSearchParams({ flightIata, date })}`,
    );
    const flight = { id: randomUUID(), flightIata, date, leg: legs[0], fetchedAt, itemIds };
    return this.sendRequest<Schemas['Flight']>('POST', '/flights', { ...flight, isManual: false });
  }

  getAccount(): Promise<Schemas['User']> {
    return this.sendRequest('GET', '/account');
  }

  getTrackerState(): Promise<Schemas['TrackerState']> {
    return this.sendRequest('GET', '/tracker');
  }

  async listFlights(): Promise<Schemas['Flight'][]> {
    return (await this.sendRequest<{ flights: Schemas['Flight'][] }>('GET', '/flights')).flights;
  }

  async listItems(): Promise<Item[]> {
    return (await this.sendRequest<{ items: Item[] }>('GET', '/items')).items;
  }

  async listScans(): Promise<Schemas['Scan'][]> {
    return (await this.sendRequest<{ scans: Schemas['Scan'][] }>('GET', '/scans')).scans;
  }

  async replyToLatestScan(content: Omit<Schemas['NewMessage'], 'id'>): Promise<void> {
    const [scan] = await this.listScans();
    await this.sendRequest('POST', `/scans/${scan!.id}/messages`, { id: randomUUID(), ...content });
  }

  async closeLatestScan(): Promise<void> {
    const [scan] = await this.listScans();
    await this.sendRequest('POST', `/scans/${scan!.id}/close`);
  }
}
