<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later: nothing goes to the cloud, and a device-to-device transfer keeps the data. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <device-transfer>
        <!-- Squads and players. -->
        <include domain="database" path="." />
        <!-- Badge photos and the key-value storage. -->
        <include domain="file" path="." />
    </device-transfer>
</data-extraction-rules>
