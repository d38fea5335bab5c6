<resources>
    <string name="app_name">Samplecase</string>
</resources>
