import { checkAndroidReferences } from './androidReferences';

const DECLARATIONS = {
  'main/res/values/strings.xml': '<resources><string name="title">Tasks</string></resources>',
  'main/res/layout-v31/row.xml': '<TextView android:id="@+id/label" />',
  'main/Provider.kt': 'package com.waylist.app.widget\n\nclass Provider',
};

function checkFile(filePath, text) {
  return checkAndroidReferences(new Map(Object.entries({ ...DECLARATIONS, [filePath]: text })));
}

test.each([
  ['A.kt', 'listOf(R.string.title, R.layout.row, R.id.label, android.R.id.background)'],
  ['A.kt', 'import com.waylist.app.R\nimport com.waylist.app.widget.Provider'],
  ['AndroidManifest.xml', '<receiver android:name=".widget.Provider" />'],
])('accepts %s with %j', (filePath, text) => {
  expect(checkFile(filePath, text)).toEqual([]);
});

test.each([
  ['A.kt', 'resource id/checkbox', 'R.id.checkbox'],
  ['A.kt', 'class com.waylist.app.Provider', 'import com.waylist.app.Provider'],
  ['AndroidManifest.xml', 'resource drawable/title', '<a android:icon="@drawable/title" />'],
  ['AndroidManifest.xml', 'class com.waylist.app.Boot', '<receiver android:name=".Boot" />'],
])('rejects %s that references the missing %s', (filePath, expectedReference, text) => {
  expect(checkFile(filePath, text)).toEqual([`${filePath}: missing ${expectedReference}`]);
});
