call allow('ops_staff', 'delete', 'batches', $$status = 'scheduled'$$);
call allow('ops_staff', 'delete', 'milestones, document_files');
