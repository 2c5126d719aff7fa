// An editor is a member on a device. The member is part of the name, so that claiming another's
// device id gains nothing.

/** The editor's name as it is stored. */
export const editorOf = (memberId, deviceId) => `${memberId} ${deviceId}`;

/** An editor known by device alone, as for content that another device passed on. */
export const anyoneOn = (deviceId) => editorOf('', deviceId);

/** An editor's member id; blank if that is not known. */
export const memberOf = (editor) => editor.split(' ')[0];

/** An editor's device id; blank for a client that gave none. */
export const deviceOf = (editor) => editor.split(' ')[1];

/** The stored names that stand for a sender. */
export const namesOf = (editor) => [editor, anyoneOn(deviceOf(editor))];
