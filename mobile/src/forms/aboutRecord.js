import { WithRecord } from './FormFrame';

/** Makes a screen of a form that is about the record in its address. Without one, `record` is undefined. */
export function aboutRecord(requestFor, Form) {
  return function RecordForm({ route: { params = {} } }) {
    return (
      <WithRecord request={requestFor(params.id)}>
        {(record) => <Form record={record} params={params} />}
      </WithRecord>
    );
  };
}
