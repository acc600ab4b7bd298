create type thread_type as enum ('dm', 'group');

create table threads (
  id uuid primary key default gen_random_uuid(),
  type thread_type not null,
  name text,
  -- A location's team thread, which goes by that location's name.
  location_id uuid unique references locations,
  -- A DM's two people, sorted, so that they have only one.
  pair uuid[] unique check ((pair is not null) = (type = 'dm')),
  -- Count its messages, and every change to them. Both rise under this row's lock, so neither has gaps.
  last_seq integer not null default 0,
  revision integer not null default 0,
  last_message_at timestamptz not null,
  check (num_nonnulls(name, location_id, pair) = 1)
);

create table thread_members (
  thread_id uuid not null references threads on delete cascade,
  user_id uuid not null references users,
  read_seq integer not null,
  last_read_at timestamptz,
  is_muted boolean not null default false,
  primary key (thread_id, user_id)
);
create index on thread_members (user_id);

-- The members who may use chat now. Only they read a thread, hear of it or are listed in it.
create view thread_readers as
select m.* from thread_members m
join threads t on t.id = m.thread_id
where (
  select true from grants g
  where g.user_id = m.user_id and (g.role = 'admin'
    or ('chat.use' = any(g.permissions) and g.location_id = coalesce(t.location_id, g.location_id)))
  limit 1
);

create function words_of(value text) returns tsvector language sql immutable parallel safe strict
  return strip(to_tsvector('simple', regexp_replace(fold(value), '[[:punct:]]', ' ', 'g')));

-- Finds text in which each word of the term starts some word.
create function word_starts(term text) returns tsquery language sql immutable parallel safe strict
  return (select string_agg(quote_literal(lexeme) || ':*', ' & ')::tsquery from unnest(words_of(term)));

create table messages (
  id uuid primary key default gen_random_uuid(),
  thread_id uuid not null references threads on delete cascade,
  sender_id uuid not null references users,
  client_id text not null,
  seq integer not null,
  -- The thread's revision when it was last changed.
  revision integer not null,
  body text not null,
  words tsvector not null generated always as (words_of(body)) stored,
  attachment_id uuid references attachments on delete set null,
  is_must_read boolean not null default false,
  confirmed_ids uuid[] not null default '{}',
  created_at timestamptz not null,
  edited_at timestamptz,
  -- The row stays, emptied, so that its number and its client id are never used again.
  deleted_at timestamptz,
  unique (sender_id, client_id),
  unique (thread_id, seq) include (sender_id, deleted_at),
  unique (thread_id, revision)
);
create index on messages using gin (words);
create index on messages (thread_id, created_at);
create index on messages (attachment_id) where attachment_id is not null;
create index on messages (thread_id) where is_must_read;
