/** Provisional, until server/openapi.json exists and this file is generated from it. */
import type * as T from './types';
type Op<R, B = never, Q = never> = { parameters: { query?: Q; path?: Record<string, string> }; requestBody?: { content: { 'application/json': B } }; responses: { 200: { content: { 'application/json': R } }; 400: { content: { 'application/json': T.ErrorBody } } } };
type Any = Op<unknown, unknown>;
export interface paths {
  '/api/v1/service': { get: Op<T.ServiceInfo> };
  '/api/v1/auth/sign-up': { post: Op<T.AuthSession, unknown> };
  '/api/v1/auth/sign-in': { post: Op<T.AuthSession, unknown> };
  '/api/v1/auth/apple': { post: Op<T.AuthSession, unknown> };
  '/api/v1/auth/sign-out': { post: Any };
  '/api/v1/auth/password-reset': { post: Any };
  '/api/v1/auth/password-reset/confirm': { post: Op<T.AuthSession, unknown> };
  '/api/v1/account': { get: Op<T.User>; patch: Any; delete: Any };
  '/api/v1/account/password': { put: Any };
  '/api/v1/account/alert-email': { post: Any; delete: Any };
  '/api/v1/account/alert-email/confirm': { post: Op<T.User, unknown> };
  '/api/v1/account/push-token': { put: Any; delete: Any };
  '/api/v1/account/export': { get: Op<T.AccountExport> };
  '/api/v1/items': { get: Op<{ items: T.Item[] }>; post: Any };
  '/api/v1/items/{id}': { patch: Any; delete: Any };
  '/api/v1/items/{id}/tag': { put: Any; delete: Any };
  '/api/v1/items/{id}/status': { put: Any };
  '/api/v1/items/{id}/photo': { put: Any; delete: Any };
  '/api/v1/items/{id}/photos/{photoId}': { get: Any };
  '/api/v1/items/{id}/claim': { put: Any; patch: Any; delete: Any };
  '/api/v1/tag-codes': { post: Op<T.IssuedTagCode> };
  '/api/v1/tracker': { get: Op<T.TrackerState>; put: Any; delete: Any };
  '/api/v1/tracker/assignments': { post: Any };
  '/api/v1/flight-legs': { get: Op<T.FlightLookup, never, unknown> };
  '/api/v1/flights': { get: Op<{ flights: T.Flight[] }>; post: Any };
  '/api/v1/flights/refresh': { post: Op<{ flights: T.Flight[] }> };
  '/api/v1/flights/{id}': { delete: Any };
  '/api/v1/flights/{id}/items/{itemId}': { put: Any; delete: Any };
  '/api/v1/scans': { get: Op<T.ScanPage, never, unknown> };
  '/api/v1/scans/{id}': { get: Op<T.Scan> };
  '/api/v1/scans/{id}/messages': { get: Op<{ messages: T.Message[] }>; post: Any };
  '/api/v1/scans/{id}/read': { put: Any };
  '/api/v1/scans/{id}/close': { post: Any };
}
