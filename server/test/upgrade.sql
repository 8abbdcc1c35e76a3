-- One record of each kind, as migrations 0001 to 0008 store them.
insert into companies (name, country) values ('Alder Refining', 'NL');
insert into users (email, name, role) values ('ops@outturn.test', 'Olga Brandt', 'ops_staff');
select set_config('outturn.user', id::text, false) from users;

insert into ports (name, country, locode, lat, lon, time_zone) values ('Rotterdam', 'NL', 'NLRTM', 51.9, 4.5, 'Europe/Amsterdam');
insert into vessels (name, imo, type) values ('Tern', '9074729', 'MR');
insert into vessel_states (id, dest_port_id, eta) select v.id, p.id, now() from vessels v, ports p;
insert into positions (vessel_id, reported_at, recorded_at, lat, lon, source) select id, now(), now(), 50, 1, 'feed' from vessels;
insert into milestones (vessel_id, kind, at, note) select id, 'departed', now(), 'On the tide' from vessels;

insert into contracts (company_id, reference, product, qty, unit, start_date, end_date)
select id, 'TERM-1', 'crude', 2e6, 'bbl', current_date, current_date from companies;
insert into cargoes (company_id, contract_id, vessel_id, product, grade, unit, nominated_qty, stage_dates, load_port_id,
  discharge_port_id, laycan_start, laycan_end)
select company_id, k.id, v.id, product, 'Troll', unit, 500000.125, '{}', p.id, p.id, start_date, end_date
from contracts k, vessels v, ports p;
insert into documents (cargo_id, company_id, type, required, file_name)
select id, company_id, 'bill_of_lading', true, 'bill.pdf' from cargoes;
insert into document_files select id, '%PDF' from documents;
insert into history (record_type, record_id, company_id, actor_name, action, changes)
select 'cargo', id, company_id, 'Olga Brandt', 'created', '[]' from cargoes;
insert into alerts (company_id, all_companies, for_operations, for_finance, category, severity, rule, params, target_type)
select id, false, true, false, 'operational', 'info', 'notice', '{"title": "Fog", "body": "Delays"}', 'notice' from companies;

insert into tanks (terminal_name, name, product, unit) values ('Europoort', 'T-1', 'crude', 'bbl');
insert into tank_levels (id, capacity) select id, 100000 from tanks;
insert into movements (tank_id, company_id, cargo_id, product, unit, kind, direction, qty, at, actor_name)
select t.id, c.company_id, c.id, c.product, c.unit, 'movement', 'in', 60000.5, now(), 'Olga Brandt' from tanks t, cargoes c;
insert into batches (company_id, cargo_id, product, unit, status, planned_intake, crude_intake, outputs)
select company_id, id, product, unit, 'scheduled', 60000, 0, '[]' from cargoes;

insert into invoices (company_id, cargo_id, kind, number, currency, lines, total, due_date, state, issued_at)
select company_id, id, 'receivable', 'INV-00001', 'USD', '[{"desc": "Storage", "amount": 10000.3}]', 10000.3, current_date, 'issued', now()
from cargoes;
insert into payments (invoice_id, company_id, currency, amount, at) select id, company_id, currency, 4000.1, due_date from invoices;
