call allow('ops_staff', 'delete', 'batches', $$status = 'scheduled'$$);
