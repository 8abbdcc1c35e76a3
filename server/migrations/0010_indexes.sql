-- A cargo's stock is found by replaying its tank's ledger, which has an index of its own.
drop index movements_tank_id_company_id_cargo_id_at_slot_net_idx;

create index on alerts (severity, seq) where severity <> 'info';
