create table inventory_items (
  id uuid primary key default gen_random_uuid(),
  location_id uuid not null references locations,
  name text not null,
  sort_name text not null generated always as (fold(name)) stored,
  unit text not null,
  quantity numeric(15, 3) not null check (quantity >= 0),
  low_stock_at numeric(15, 3) not null check (low_stock_at >= 0),
  -- Put this way round, low items sort first.
  is_stocked boolean not null generated always as (quantity > low_stock_at) stored,
  constraint stock_too_large check (quantity <= 1000000000)
);
create index on inventory_items (location_id, is_stocked, sort_name, id);
create index on inventory_items (is_stocked, sort_name, id) include (location_id);

create type adjustment_kind as enum ('opening', 'change', 'count');

-- An item's deltas sum to its quantity.
create table inventory_adjustments (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  item_id uuid not null references inventory_items on delete cascade,
  kind adjustment_kind not null,
  delta numeric(15, 3) not null,
  quantity_after numeric(15, 3) not null,
  reason text not null,
  user_id uuid not null references users,
  created_at timestamptz not null
);
create index on inventory_adjustments (item_id, seq);
create index on inventory_adjustments (user_id);
