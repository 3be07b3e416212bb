import type { AppConfiguration } from '@/services/adapters';

// The query parameter lets one exported build serve test runs on any port.
const apiUrl =
  new URLSearchParams(location.search).get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL or the apiUrl query parameter');

export const configuration: AppConfiguration = { apiUrl };
