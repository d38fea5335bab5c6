<!--
  allowBackup="false" stops cloud backups, but from Android 12 not a transfer to a new device.
  A copy would hold client data without the keystore's tokens, and duplicate the unsent work.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
