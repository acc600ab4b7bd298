create type attachment_owner as enum (
  'location', 'member', 'thread', 'task', 'studio_request', 'training_module', 'agreement'
);

create table attachments (
  id uuid primary key,
  location_id uuid not null references locations,
  owner_type attachment_owner not null,
  owner_id uuid,
  -- False until the record that it was uploaded for is saved. Until then only its uploader reads it.
  is_joined boolean not null check (owner_id is not null or not is_joined),
  file_name text not null,
  size_bytes bigint not null,
  mime text not null,
  has_thumbnail boolean not null,
  url text not null generated always as ('/attachments/' || id::text || '/file') stored,
  thumbnail_url text generated always as (
    case when has_thumbnail then '/attachments/' || id::text || '/file?thumbnail=true' end
  ) stored,
  uploaded_by uuid not null references users,
  created_at timestamptz not null
);
create index on attachments (owner_id, owner_type, created_at, id);
create index on attachments (location_id, owner_type) include (size_bytes);
