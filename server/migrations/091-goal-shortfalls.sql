-- What a closed month hands on, kept so that a read need not walk the whole chain. Null until it is worked out.
alter table goals add carried_out numeric;

-- A month's rows lie far apart in the table, so its sales are summed from the index alone.
alter table daily_metrics drop constraint daily_metrics_pkey,
  add primary key (location_id, date) include (sales_amount, sales_count);
