create index on users (name, id);

create type access_request_state as enum ('pending', 'approved', 'denied');

create table access_requests (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  location_id uuid not null references locations,
  requested_role role not null,
  note text not null,
  state access_request_state not null default 'pending',
  decided_by uuid references users,
  created_at timestamptz not null,
  -- Lets lists page with the waiting ones first.
  is_pending boolean not null generated always as (state = 'pending') stored
);
create unique index access_already_requested on access_requests (user_id, location_id) where state = 'pending';

-- A few kilobytes each, so they live with their person and are erased in the same transaction.
create table profile_photos (
  user_id uuid primary key references users,
  content bytea not null
);

create index on audit_log (at, id);
create index on audit_log (location_id, at, id);
create index on audit_log (user_id, at, id);
create index on audit_log (action, at, id, location_id);

create table agreements (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  parties text not null,
  location_ids uuid[] not null,
  attachment_id uuid not null constraint agreement_needs_file references attachments,
  signed_on date,
  renews_on date
);
create index on agreements (attachment_id);
create index on attachments (created_at) where not is_joined;
