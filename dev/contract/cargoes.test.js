import { expect, it } from 'vitest';
import { pdfOf, uploadOf } from '../harness/files.js';
import { describeContract, refusalOf } from '../harness/suite.js';

describeContract('cargoes', (w) => {
  const edit = (cargo, fields) => w.ops.patch(`/cargoes/${cargo.id}`, fields);
  const attach = async (document, title = 'Bill') =>
    w.ops.put(`/documents/${document.id}/file`, uploadOf(await pdfOf(title), 'bill.pdf'));

  it('shows a nomination to its customer, and to another as if it did not exist', async () => {
    const cargo = await w.make.cargo();
    expect(await w.viewerA.get(`/cargoes/${cargo.id}`)).toMatchObject({
      stage: 'nominated',
      nominatedQty: 1_000_000,
      nextStages: ['vessel_assigned'],
    });
    expect(await w.viewerB.items('/cargoes')).toEqual([]);
    const foreign = await refusalOf(w.viewerB.get(`/cargoes/${cargo.id}`));
    expect(foreign.status).toBe(404);
    expect(await refusalOf(w.viewerB.get(`/cargoes/${crypto.randomUUID()}`))).toEqual(foreign);
  });

  it('finds a cargo by reference, grade, vessel or customer, and pages without gaps', async () => {
    const vessel = await w.make.vessel({ name: 'Grey Heron' });
    const cargo = await w.make.cargo({ companyId: w.b.id, grade: 'Murban 40%', vesselId: vessel.id });
    for (const q of [
      cargo.reference.toLowerCase(),
      'MURBAN',
      'heron',
      'birch',
      'heron murban',
      'Gr',
      'ot mu',
      '%',
    ]) {
      expect((await w.ops.items(`/cargoes?q=${encodeURIComponent(q)}`)).map(({ id }) => id)).toEqual([
        cargo.id,
      ]);
    }
    const first = await w.ops.get('/cargoes?limit=1');
    expect([...first.items, ...(await w.ops.items(`/cargoes?cursor=${first.nextCursor}`))]).toEqual(
      await w.ops.items('/cargoes'),
    );
  });

  it('lists a cargo with the very figures and instants of its record', async () => {
    const cargo = await w.make.cargoAt('at_terminal', { loadedQty: 999_999_999_999.999 });
    const delivered = await edit(cargo, { stage: 'delivered', receivedQty: 999_999_999_999.998 });
    const [listed] = await w.viewerA.items(`/cargoes?q=${cargo.reference}`);
    expect(delivered).toMatchObject(listed);
    expect(listed.receivedQty).toBe(999_999_999_999.998);
  });

  it('needs a vessel to be assigned one', async () => {
    expect(await refusalOf(edit(await w.make.cargo(), { stage: 'vessel_assigned' }))).toMatchObject({
      status: 422,
      message: 'Assign a vessel first',
    });
  });

  it('moves forward only, skips only the optional stages, and does not advance on a second tap', async () => {
    const cargo = await w.make.cargoAt('loading');
    for (const stage of ['nominated', 'at_terminal'])
      expect((await refusalOf(edit(cargo, { stage }))).code).toBe('stageOutOfOrder');
    const sailed = await edit(cargo, { stage: 'in_transit' });
    expect(sailed.nextStages).toEqual(['offshore_storage', 'at_terminal']);
    expect(await edit(cargo, { stage: 'in_transit' })).toEqual(sailed);
  });

  it('holds the discharge to exactly 0.5% above the loaded quantity, whichever changes', async () => {
    const cargo = await w.make.cargoAt('at_terminal');
    expect((await edit(cargo, { dischargedQty: 250_000 })).dischargeProgress).toBe(0.5);
    expect((await refusalOf(edit(cargo, { dischargedQty: 502_500.001 }))).message).toBe(
      'Exceeds loaded quantity',
    );
    expect((await edit(cargo, { dischargedQty: 502_500 })).dischargeProgress).toBe(1);
    expect((await refusalOf(edit(cargo, { loadedQty: 499_999 }))).code).toBe('exceedsLoaded');
    expect((await refusalOf(edit(await w.make.cargo(), { dischargedQty: 1 }))).code).toBe('loadedRequired');
    expect((await refusalOf(edit(cargo, { dischargedQty: 1.0001 }))).message).toBe(
      'Discharged quantity: Use at most 3 decimals',
    );
  });

  it('lists all that blocks delivery, and afterwards changes only as the rules allow', async () => {
    const documents = [
      { type: 'bill_of_lading', required: true },
      { type: 'other', title: 'Ullage report', required: true },
      { type: 'certificate_of_quality' },
    ];
    const cargo = await w.make.cargoAt('at_terminal', { documents });
    expect((await refusalOf(edit(cargo, { stage: 'delivered' }))).message).toBe(
      'Enter the received quantity. Missing documents: Bill of lading, Ullage report',
    );

    const [bill, report, certificate] = cargo.documents;
    await attach(bill);
    await attach(report);
    expect(
      (
        await refusalOf(
          edit(cargo, { stage: 'delivered', receivedQty: 1, deliveredAt: `${w.day(2)}T00:00:00Z` }),
        )
      ).code,
    ).toBe('inFuture');
    expect((await edit(cargo, { stage: 'delivered', receivedQty: 497_500 })).outturn).toEqual({
      qty: -2500,
      ratio: -0.005,
      flagged: false,
    });

    expect((await refusalOf(edit(cargo, { grade: 'Other', reason: 'Typo' }))).code).toBe('cargoClosed');
    expect((await refusalOf(edit(cargo, { stage: 'cancelled', reason: 'Late' }))).code).toBe('cargoClosed');
    expect((await refusalOf(w.ops.delete(`/documents/${bill.id}`))).code).toBe('cargoClosed');
    expect((await refusalOf(attach(bill, 'Another bill'))).code).toBe('cargoClosed');
    expect((await attach(certificate)).fileName).toBe('bill.pdf');
    expect((await refusalOf(edit(cargo, { receivedQty: 497_499 }))).code).toBe('reasonRequired');
    expect(
      (await edit(cargo, { receivedQty: 497_499, reason: 'Shore figure revised' })).outturn.flagged,
    ).toBe(true);
    expect((await w.viewerA.items(`/cargoes/${cargo.id}/history`))[0]).toMatchObject({
      actorName: 'Olga Brandt',
      reason: 'Shore figure revised',
      changes: [{ field: 'receivedQty', from: 497_500, to: 497_499 }],
    });
  });

  it('takes a wrong file off a document, which stays required, and keeps its name out of the history', async () => {
    const cargo = await w.make.cargoAt('at_terminal', {
      documents: [{ type: 'bill_of_lading', required: true }],
    });
    const path = `/documents/${(await attach(cargo.documents[0])).id}/file`;
    expect(await w.ops.delete(path)).toMatchObject({ required: true, fileUrl: null });
    expect((await refusalOf(w.viewerA.get(path))).status).toBe(404);
    expect((await refusalOf(edit(cargo, { stage: 'delivered', receivedQty: 5 }))).code).toBe(
      'documentsMissing',
    );
    const history = await w.viewerA.items(`/cargoes/${cargo.id}/history`);
    expect(history.slice(0, 2)).toMatchObject([{ action: 'fileRemoved' }, { action: 'fileAttached' }]);
    expect(JSON.stringify(history)).not.toContain('bill.pdf');
  });

  it('lets a file that was added after closing be replaced or removed, and no earlier one', async () => {
    const cargo = await w.make.cargoAt('at_terminal', { documents: [{ type: 'other' }] });
    const earlier = await attach(cargo.documents[0]);
    await edit(cargo, { stage: 'delivered', receivedQty: 500_000, deliveredAt: `${w.day(-1)}T00:00:00Z` });
    const late = await attach(
      await w.ops.post(`/cargoes/${cargo.id}/documents`, { type: 'other', title: ' ' }),
    );
    expect(await attach(late, 'The right one')).toMatchObject({ title: null, version: late.version + 1 });
    await w.ops.delete(`/documents/${late.id}`);
    expect((await refusalOf(w.viewerA.get(`/documents/${late.id}/file`))).status).toBe(404);
    expect((await refusalOf(w.ops.delete(`/documents/${earlier.id}`))).code).toBe('cargoClosed');
    expect((await refusalOf(edit(cargo, { receivedQty: null, reason: 'Typo' }))).code).toBe('required');
  });

  it('takes a reason to cancel or to replace the vessel, and never clears the vessel', async () => {
    const cargo = await w.make.cargoAt('vessel_assigned');
    const { id: vesselId } = await w.make.vessel();
    expect((await refusalOf(edit(cargo, { vesselId: null }))).code).toBe('vesselCleared');
    expect((await refusalOf(edit(cargo, { vesselId }))).code).toBe('reasonRequired');
    expect((await edit(cargo, { vesselId, reason: 'Engine trouble' })).vesselId).toBe(vesselId);
    expect((await refusalOf(edit(cargo, { stage: 'cancelled', reason: ' ' }))).code).toBe('reasonRequired');
    expect(await edit(cargo, { stage: 'cancelled', reason: 'Sold on' })).toMatchObject({
      cancelReason: 'Sold on',
      nextStages: [],
    });
  });

  it('replaces a co-loaded vessel for all the cargoes or none, and tells each customer of their own', async () => {
    const { id: vesselId } = await w.make.vessel();
    const ofA = await w.make.cargoAt('loading', { vesselId });
    const ofB = await w.make.cargoAt('vessel_assigned', { vesselId, companyId: w.b.id });
    const substitute = await w.make.vessel();
    const replace = (...moved) =>
      w.ops.post(`/vessels/${vesselId}/replacement`, {
        vesselId: substitute.id,
        cargoIds: moved.map(({ id }) => id),
        reason: 'Failed vetting',
      });

    expect((await refusalOf(replace(ofA, await w.make.cargoAt('loading')))).code).toBe('cargoNotAboard');
    expect(await w.ops.items(`/cargoes?vesselId=${substitute.id}`)).toEqual([]);

    expect((await replace(ofA, ofB)).items).toMatchObject([
      { vesselId: substitute.id },
      { vesselId: substitute.id },
    ]);
    const told = (await w.viewerB.items('/alerts?category=operational')).map(({ title }) => title);
    expect(told).toEqual([`${ofB.reference}: vessel replaced`]);
    expect((await w.viewerA.items(`/cargoes/${ofA.id}/history`))[0].reason).toBe('Failed vetting');
  });

  it('fixes the company always, and product and unit once anything links to it', async () => {
    const cargo = await w.make.cargo();
    expect((await refusalOf(edit(cargo, { companyId: w.b.id }))).code).toBe('companyFixed');
    expect((await edit(cargo, { unit: 'mt' })).unit).toBe('mt');
    await w.make.invoice({ cargoId: cargo.id });
    expect((await refusalOf(edit(cargo, { unit: 'bbl' }))).code).toBe('productFixed');
  });

  it('refuses an edit that started from an older version', async () => {
    const cargo = await w.make.cargo();
    await edit(cargo, { grade: 'Arab Heavy', version: cargo.version });
    expect((await refusalOf(edit(cargo, { grade: 'Basrah', version: cargo.version }))).status).toBe(409);
  });

  it('lets a viewer see that an invoice copy is on file, but not open it', async () => {
    const { documents } = await w.make.cargo({ documents: [{ type: 'invoice_copy' }] });
    const path = `/documents/${(await attach(documents[0])).id}`;
    expect((await w.viewerA.get(path)).fileUrl).toBe(`/api${path}/file`);
    expect((await refusalOf(w.viewerA.get(`${path}/file`))).status).toBe(403);
    expect((await refusalOf(w.financeB.get(`${path}/file`))).status).toBe(404);
    expect(String(await w.financeA.get(`${path}/file`))).toMatch(/^%PDF/);
  });

  it('lifts uncancelled cargoes against a contract, past its quantity too', async () => {
    const { id: contractId } = await w.make.contract({ qty: 600_000 });
    await w.make.cargoAt('in_transit', { contractId, loadedQty: 400_000.1 });
    await w.make.cargoAt('in_transit', { contractId, loadedQty: 300_000.2 });
    await edit(await w.make.cargoAt('in_transit', { contractId }), { stage: 'cancelled', reason: 'Lost' });
    expect((await w.viewerA.get(`/contracts/${contractId}`)).liftedQty).toBe(700_000.3);

    expect((await refusalOf(w.make.cargo({ contractId, unit: 'mt' }))).code).toBe('contractMismatch');
    expect((await refusalOf(w.make.cargo({ contractId, companyId: w.b.id }))).code).toBe('otherCompany');
    expect((await refusalOf(w.ops.patch(`/contracts/${contractId}`, { product: 'lpg' }))).code).toBe(
      'contractInUse',
    );
    await w.ops.patch(`/contracts/${contractId}`, { status: 'closed' });
    expect((await refusalOf(w.make.cargo({ contractId }))).code).toBe('contractClosed');
  });
});
