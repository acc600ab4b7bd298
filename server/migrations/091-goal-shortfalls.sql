-- What a closed month hands on, kept so that a read need not walk the whole chain. Null until it is worked out.
alter table goals add carried_out numeric;
