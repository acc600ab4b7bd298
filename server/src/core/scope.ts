import { can, type Access } from '@bellwether/contract/permissions';
import { forbidden } from './refusal';
import type { Actor, Reading, Runtime, Scope } from './runtime';

export function openScope(runtime: Runtime): Scope {
  return { runtime, db: runtime.db, now: runtime.ports.clock.now() };
}

/** Refuses unless the actor meets `access` at the location or, with none given, anywhere. */
export function requireAccess(actor: Actor, access: Access, locationId?: string): void {
  if (!can(actor, access, locationId)) throw forbidden();
}

/** Lets in an actor who meets `access` somewhere. Where exactly is checked once the record is known. */
export function admit(scope: Scope, actor: Actor, access: Access): Reading {
  requireAccess(actor, access);
  return { ...scope, actor, authorize: (locationId) => requireAccess(actor, access, locationId) };
}
