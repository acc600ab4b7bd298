create type notification_category as enum (
  'direct_messages', 'group_messages', 'shifts', 'coverage', 'approvals', 'tasks', 'training', 'supplies'
);

create table notifications (
  id bigint generated always as identity primary key,
  user_id uuid not null references users,
  -- Whose action it tells of. Its words may name them.
  actor_id uuid references users,
  category notification_category not null,
  payload jsonb not null,
  -- A thread has one place in each inbox, which its latest message takes.
  thread_id uuid references threads on delete cascade,
  shift_start timestamptz,
  created_at timestamptz not null,
  seen_at timestamptz,
  -- Null once it is seen or mailed, and for one that never goes by mail.
  mail_due_at timestamptz,
  unique (thread_id, user_id)
) with (fillfactor = 70);
create index on notifications (user_id);
create index on notifications (mail_due_at) where mail_due_at is not null;

-- Someone with no row has the defaults.
create table notification_settings (
  user_id uuid primary key references users,
  muted_categories text[] not null default '{}',
  wants_mail boolean not null default true,
  quiet_hours jsonb
);
