call allow('ops_staff', 'delete', 'batches', $$status = 'scheduled'$$);
call allow('ops_staff', 'delete', 'milestones, document_files');

-- Added, or given its file, after the cargo had closed.
alter table documents add filed_late boolean not null default false;
