-- The servers that are running. Each renews its own row every few seconds.
create table servers (
  id uuid primary key,
  version text not null,
  -- The name under which it locks the jobs that it runs.
  worker_id text,
  started_at timestamptz not null,
  seen_at timestamptz not null
);

-- One row: what holds for all the servers together.
create table system_state (
  is_only_row boolean primary key default true check (is_only_row),
  -- Counts the times when an event may have failed to reach a socket.
  disruptions integer not null default 0,
  mail_tried_at timestamptz,
  -- What the mail server said, if the last try failed.
  mail_error text
);
insert into system_state default values;
