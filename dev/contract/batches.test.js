import { expect, it } from 'vitest';
import { describeContract, refusalOf } from '../harness/suite.js';

describeContract('refining', (w) => {
  const edit = (batch, fields) => w.ops.patch(`/batches/${batch.id}`, fields);

  it('takes company and unit from the cargo, and caps neither progress nor yield', async () => {
    const batch = await w.make.batch({ plannedIntake: 800_000 });
    expect(batch).toMatchObject({
      companyId: w.a.id,
      unit: 'bbl',
      status: 'scheduled',
      progress: 0,
      yield: null,
    });
    expect((await w.viewerA.get(`/cargoes/${batch.cargoId}`)).batchId).toBe(batch.id);
    const outputs = [
      { product: 'Gasoline', qty: 563_000 },
      { product: 'Distillate', qty: 500_000 },
    ];
    expect(await edit(batch, { crudeIntake: 1_000_000, outputs })).toMatchObject({
      progress: 1.25,
      yield: 1.063,
    });
    expect((await refusalOf(edit(batch, { plannedIntake: 0 }))).message).toBe(
      'Planned intake: Must be above zero',
    );
    expect(
      (await refusalOf(edit(batch, { outputs: [...outputs, { product: 'gasoline', qty: 1 }] }))).code,
    ).toBe('repeatedProduct');
  });

  it('can be deleted until it starts, which its cargo’s history keeps', async () => {
    const started = await w.make.batch({ status: 'processing' });
    const mistaken = await w.make.batch({ cargoId: started.cargoId });
    expect((await refusalOf(w.ops.delete(`/batches/${started.id}`))).code).toBe('batchKept');
    await w.ops.delete(`/batches/${mistaken.id}`);
    expect((await refusalOf(w.ops.get(`/batches/${mistaken.id}`))).status).toBe(404);
    expect((await w.viewerA.get(`/cargoes/${started.cargoId}`)).batchId).toBe(started.id);
    expect((await w.viewerA.items(`/cargoes/${started.cargoId}/history`))[0]).toMatchObject({
      action: 'batchRemoved',
      subject: mistaken.reference,
    });
  });

  it('never returns to scheduled, and after completion changes only figures, with a reason', async () => {
    const batch = await w.make.batch();
    const { startedAt } = await edit(batch, { status: 'processing' });
    expect(startedAt).toEqual(expect.any(String));
    expect((await refusalOf(edit(batch, { status: 'scheduled' }))).code).toBe('batchStarted');
    await edit(batch, { status: 'paused' });
    expect(await edit(batch, { status: 'completed' })).toMatchObject({
      startedAt,
      completedAt: expect.any(String),
    });
    expect((await refusalOf(edit(batch, { status: 'processing' }))).code).toBe('batchCompleted');
    expect((await refusalOf(edit(batch, { crudeIntake: 5 }))).code).toBe('reasonRequired');
    await edit(batch, { crudeIntake: 5, reason: 'Meter recalibrated' });
    expect((await w.viewerA.items(`/batches/${batch.id}/history`))[0].changes).toEqual([
      { field: 'crudeIntake', from: 0, to: 5 },
    ]);
  });
});
