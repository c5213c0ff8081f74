<?xml version="1.0" encoding="utf-8"?>
<!-- RKStorage holds the records. Keychain items and scheduled alarms are invalid on another device. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="RKStorage" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="RKStorage" />
    </device-transfer>
</data-extraction-rules>
